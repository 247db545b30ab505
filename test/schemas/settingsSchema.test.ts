import { settingSchemas } from '@/schemas/settingsSchema';

test.each([
  ['dropboxFolder', 'Geschäftsessen/2027/', 'Geschäftsessen/2027'],
  ['dropboxFolder', '/Belege', 'Belege'],
  ['dropboxFolder', ' Belege ', 'Belege'],
  ['dropboxFolder', 'Belege \\ 2027', 'Belege/2027'],
  ['defaultEmail', ' belege@kanzlei.example ', 'belege@kanzlei.example'],
  ['defaultEmail', 'Kanzlei <büro@müller.example>', 'büro@müller.example'],
  ['defaultEmail', 'mailto:a@b.de?subject=Belege', 'a@b.de'],
  ['defaultEmail', "o'neil+belege@Kanzlei-Nord.example", "o'neil+belege@Kanzlei-Nord.example"],
  ['defaultEmail', ' ', ''],
])('%s "%s" is stored as "%s"', (setting, input, expectedValue) => {
  expect(settingSchemas[setting].parse(input)).toBe(expectedValue);
});

test.each([
  ['dropboxFolder', ' / ', 'folderMissing'],
  ['dropboxFolder', 'Belege: 2027', 'folderInvalid'],
  ['dropboxFolder', '../Belege', 'folderInvalid'],
  ['dropboxFolder', 'Belege 🍝', 'folderInvalid'],
  ['defaultEmail', 'belege@kanzlei', 'emailInvalid'],
  ['defaultEmail', 'a..b@c.de', 'emailInvalid'],
  ['defaultEmail', '(a@b.de)', 'emailInvalid'],
  ['defaultEmail', 'a@b.de?subject=Belege', 'emailInvalid'],
  ['defaultEmail', 'a@b.de.', 'emailInvalid'],
  ['defaultEmail', 'a@b.example, c@d.example', 'emailInvalid'],
])('%s "%s" is refused with %s', (setting, input, expectedMessage) => {
  expect(settingSchemas[setting].safeParse(input).error.issues[0].message).toBe(expectedMessage);
});
