/** Something that whoever runs the server must put right. Its message is meant for them. */
export class SettingsError extends Error {
  name = 'SettingsError';
  expose = true;
}
