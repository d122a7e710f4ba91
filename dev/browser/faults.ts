import type { SqlConnection } from '@/database/connection';
import type { Services } from '@/services/services';

/** Returns services whose database answers the statements that match `pattern` with `execute`. */
function interceptStatements(
  services: Services,
  pattern: RegExp,
  execute: SqlConnection['execute'],
): Services {
  return {
    ...services,
    async openDatabase() {
      const connection = await services.openDatabase();
      return {
        ...connection,
        execute: (sql, parameters) =>
          (pattern.test(sql) ? execute : connection.execute)(sql, parameters),
      };
    },
  };
}

/** Makes one service fail, so that the preview can show the app's failure states. */
export function injectFault(services: Services, faultName: string | null): Services {
  const throwFault = (): never => {
    throw new Error(`Injected fault "${faultName}".`);
  };
  switch (faultName) {
    case 'databasePending':
      return { ...services, openDatabase: () => new Promise(() => undefined) };
    case 'databaseOpen':
      return { ...services, openDatabase: throwFault };
    case 'databaseNewer':
      return interceptStatements(services, /^PRAGMA user_version$/, () =>
        Promise.resolve([[9999]]),
      );
    case 'databaseWrite':
      return interceptStatements(services, /^insert/, throwFault);
    case 'datePickerRender':
      return { ...services, DatePicker: throwFault };
    case 'fileOpen':
      return { ...services, files: { ...services.files, openFile: () => new Promise(throwFault) } };
    case 'noMailAccount':
      return { ...services, mail: { ...services.mail, hasAccount: () => Promise.resolve(false) } };
    default:
      return services;
  }
}
