import {getUpdateStatus} from '@doorstep/domain/version.js';
import {errors} from '../errors.js';
import {createCliActor} from './actors.js';
import {listFieldChanges, writeAuditEntry} from './audit.js';
import {createNumberRule, parsePresentFields} from './fields.js';

const MAX_RADIUS_M = 100_000;

const VERSION_RULE = {
  parse: value => (/^\d+\.\d+\.\d+$/.test(value) ? value : null),
  message: 'Enter three numbers, such as 1.4.0.',
};

const RADIUS_RULE = createNumberRule({
  isValid: decimal =>
    /^[1-9]\d*$/.test(decimal) && Number(decimal) <= MAX_RADIUS_M,
  convert: Number,
  message: `Enter whole metres from 1 to ${MAX_RADIUS_M}.`,
});

const STORE_URL_RULE = {
  parse: value =>
    value.startsWith('https://') && URL.canParse(value) ? value : null,
  message: 'Enter an https:// URL.',
};

const CONFIG_RULES = {
  minVersion: VERSION_RULE,
  latestVersion: VERSION_RULE,
  matchRadiusM: RADIUS_RULE,
  warnRadiusM: RADIUS_RULE,
  currencyCode: {
    parse: value =>
      Intl.supportedValuesOf('currency').find(
        code => code === value.toUpperCase(),
      ) ?? null,
    message: 'Enter an ISO 4217 code, such as INR.',
  },
  androidStoreUrl: STORE_URL_RULE,
  iosStoreUrl: STORE_URL_RULE,
};

/** One configuration applies to every organization, since the app reads it before sign-in. */
export const getAppConfig = ({database}) => database('appConfig').first();

export const updateAppConfig = ({database}, input) =>
  database.transaction(async transaction => {
    const values = parsePresentFields(CONFIG_RULES, input);
    const storedConfig = await getAppConfig({
      database: transaction,
    }).forUpdate();
    const config = {...storedConfig, ...values};
    if (config.warnRadiusM < config.matchRadiusM) {
      throw errors.invalidFields({
        warnRadiusM: `Must be at least matchRadiusM (${config.matchRadiusM}).`,
      });
    }
    if (getUpdateStatus(config.latestVersion, config) === 'required') {
      throw errors.invalidFields({
        latestVersion: `Must be at least minVersion (${config.minVersion}).`,
      });
    }

    const changes = listFieldChanges(storedConfig, values);
    if (changes.length > 0) {
      await transaction('appConfig').update(values);
      await writeAuditEntry(transaction, createCliActor(), {
        action: 'config.edited',
        details: {changes},
      });
    }
    return config;
  });
