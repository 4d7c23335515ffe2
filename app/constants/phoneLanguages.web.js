// expo-localization also works out number formats, which would hold up the launch.
export const phoneLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
