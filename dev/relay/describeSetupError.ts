import { userInfo } from 'node:os';

const ALTERNATIVE = 'Or set DATABASE_URL to postgresql://user:password@host:port/database.';

function getInstructions(errorCode: string | undefined): string[] {
  const { username } = userInfo();
  switch (errorCode) {
    case 'ECONNREFUSED':
    case 'ENOENT':
      return [
        'PostgreSQL is not running. Install and start it:',
        '  macOS:  brew install postgresql@17 && brew services start postgresql@17',
        '  Debian: sudo apt install postgresql && sudo service postgresql start',
      ];
    case '28000': // invalid_authorization_specification
    case '28P01': // invalid_password
      return [
        'PostgreSQL refused the role. Create one for your user:',
        `  sudo -u postgres createuser --createdb ${username}`,
      ];
    case '42501': // insufficient_privilege
      return [
        'Allow the role to create databases:',
        `  sudo -u postgres psql -c 'ALTER ROLE "${username}" CREATEDB'`,
      ];
    default:
      return ['Check that PostgreSQL is running and accepts this role and password.'];
  }
}

/** Returns the message of a pg connection or `CREATE DATABASE` error, and how to resolve it. */
export function describeSetupError(error: unknown): string {
  const { code, message } = error as NodeJS.ErrnoException;
  return [message, ...getInstructions(code), ALTERNATIVE].filter(Boolean).join('\n');
}
