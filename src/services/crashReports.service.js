import { addBreadcrumb, captureException, init } from '@sentry/react-native';

const SCREEN_CATEGORY = 'navigation';

/** Sends nothing until it is switched on, and nothing at all from a build with no DSN. */
export function createCrashReports({ dsn, version }) {
  let isOn = false;
  let isStarted = false;

  function start() {
    isStarted = true;
    init({
      dsn,
      release: `thwock@${version}`,
      // The native SDK would store what it cannot send, and add an id for the install.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeSend: (event) =>
        isOn
          ? {
              ...event,
              user: undefined,
              extra: undefined,
              contexts: withoutDeviceName(event.contexts),
            }
          : null,
      // Console and touch breadcrumbs can hold names that the player typed.
      beforeBreadcrumb: (crumb) => (isOn && crumb.category === SCREEN_CATEGORY ? crumb : null),
    });
  }

  return {
    isAvailable: Boolean(dsn),

    setEnabled(isEnabled) {
      isOn = isEnabled && Boolean(dsn);
      if (isOn && !isStarted) start();
    },

    noteScreen: (name) => addBreadcrumb({ category: SCREEN_CATEGORY, message: name }),

    report(error) {
      console.warn(error);
      captureException(error);
    },
  };
}

// Players often name a phone after themselves.
const withoutDeviceName = (contexts) => ({
  ...contexts,
  device: { ...contexts?.device, name: undefined },
});
