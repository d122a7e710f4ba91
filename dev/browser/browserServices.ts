import type { Services } from '@/services/services';
import { getRelayUrl } from '../relayAddress';
import { addSampleDatabase } from '../sample/sampleDatabase';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { createBrowserShareClient } from './browserShareClient';
import { injectFault } from './faults';
import { showDocument } from './showDocument';

// React Native has idle callbacks, but Safari does not.
if (!('requestIdleCallback' in globalThis))
  Object.assign(globalThis, { requestIdleCallback: setTimeout, cancelIdleCallback: clearTimeout });

/**
 * Replaces the services that a browser lacks. The query string selects a scenario: `sample=<count>`
 * opens a sample troop of that size, `history` adds ten past years to it, `fault=<name>` makes one
 * service fail, and `relay=<url>` selects another relay, or none when the URL is empty.
 */
export function createBrowserServices(deviceServices: Services): Services {
  const query = new URLSearchParams(location.search);
  const relayUrl = query.get('relay') ?? getRelayUrl(location.hostname);
  const services: Services = {
    ...addSampleDatabase(deviceServices, Number(query.get('sample')), query.has('history')),
    playConfirmHaptic: () => undefined,
    setNativeTheme: () => undefined,
    interceptBackButton: interceptEscapeKey,
    DatePicker: BrowserDatePicker,
    files: browserFiles,
    mail: {
      hasAccount: () => Promise.resolve(true),
      composeDraft: ({ recipients = [], subject, html }) =>
        showDocument(
          'Mail draft',
          recipients.length > 0 ? `To: ${recipients.join(', ')}\n${subject}` : subject,
          html,
        ),
      shareDraft: ({ subject, text }) =>
        browserFiles.shareFile({ name: `${subject}.txt`, mimeType: 'text/plain', text }),
    },
    printer: { printHtml: (html) => showDocument('Print preview', '', html) },
    shareClient: relayUrl ? createBrowserShareClient(relayUrl) : null,
  };
  return injectFault(services, query.get('fault'));
}

const escapeHandlers = new Set<() => void>();

/** Like Android's back button, Escape calls only the handler that was registered last. */
function interceptEscapeKey(onPress: () => void): () => void {
  const handleKey = (event: KeyboardEvent) => {
    if (event.key === 'Escape' && [...escapeHandlers].at(-1) === onPress) onPress();
  };
  escapeHandlers.add(onPress);
  document.addEventListener('keyup', handleKey);
  return () => {
    escapeHandlers.delete(onPress);
    document.removeEventListener('keyup', handleKey);
  };
}
