import { createQueue } from '../helpers/async.helper';

function parseFields(text, crashReports) {
  try {
    return { ...JSON.parse(text) };
  } catch (error) {
    crashReports.report(error);
    return {};
  }
}

/** One JSON object in key-value storage. Its schema says what a damaged field becomes. */
export function createSavedObject({ storage, crashReports }, key, schema) {
  const inOrder = createQueue();

  return {
    /** Null if it has never been saved. */
    async load() {
      const text = await inOrder(() => storage.getItem(key));
      return text === null ? null : schema.parse(parseFields(text, crashReports));
    },
    save: (value) => inOrder(() => storage.setItem(key, JSON.stringify(value))),
  };
}
