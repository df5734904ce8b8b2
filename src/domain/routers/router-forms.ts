import { z } from 'zod';
import { createParsedField, nameField, optionalTextField } from '../form-fields';
import { parseHostAddress, parsePort } from './host-address';
import { DEFAULT_HTTPS_PORT } from './router';

const MAX_SSID_LENGTH = 32;
const MAX_CREDENTIAL_LENGTH = 128;

const addressField = createParsedField(parseHostAddress, 'validation.address');
const portField = createParsedField(parsePort, 'validation.port');
const optionalAddressField = optionalTextField.pipe(addressField.optional());

export const addressFormSchema = z.object({ address: addressField });

export const loginFormSchema = z.object({
  // Firmware before 7.24 accepts a password without a user name.
  username: z.string().trim().max(MAX_CREDENTIAL_LENGTH, 'validation.tooLong'),
  password: z
    .string()
    .min(1, 'validation.password')
    .max(MAX_CREDENTIAL_LENGTH, 'validation.tooLong'),
});

const accessFields = z.object({
  name: nameField,
  remoteHost: optionalAddressField,
  remotePort: optionalTextField.pipe(portField.optional()),
});

function toAccessSettings({ name, remoteHost, remotePort }: z.output<typeof accessFields>) {
  // A port in a pasted remote URL takes precedence over the prefilled port field.
  return {
    name,
    remoteHost: remoteHost?.host,
    remotePort: remoteHost?.port ?? remotePort ?? DEFAULT_HTTPS_PORT,
  };
}

export const accessFormSchema = accessFields.transform(toAccessSettings);

export const routerFormSchema = accessFields
  .extend({
    localHost: addressField,
    lanAddress: optionalAddressField,
    // Spaces are significant in an SSID.
    homeSsid: z.string().max(MAX_SSID_LENGTH, 'validation.tooLong'),
    port: portField,
    webPort: portField,
  })
  .transform(form => ({
    ...toAccessSettings(form),
    localHost: form.localHost.host,
    lanAddress: form.lanAddress?.host,
    homeSsid: form.homeSsid.trim() ? form.homeSsid : undefined,
    port: form.port,
    webPort: form.webPort,
  }));

export type AccessSettings = z.output<typeof accessFormSchema>;
export type RouterSettings = z.output<typeof routerFormSchema>;
