/** The copyright notice of each bundled font family, as its license file in `assets/fonts` states it. */
export const FONT_NOTICES = [
  { familyName: 'Inter', copyright: 'Copyright 2020 The Inter Project Authors (https://github.com/rsms/inter)' },
  {
    familyName: 'Nunito',
    copyright: 'Copyright 2014 The Nunito Project Authors (https://github.com/googlefonts/nunito)',
  },
  {
    familyName: 'Sprout Sans, a subset of Source Sans 3',
    copyright:
      "Copyright 2010-2020 Adobe (http://www.adobe.com/), with Reserved Font Name 'Source'. All Rights Reserved. " +
      'Source is a trademark of Adobe in the United States and/or other countries.',
  },
  {
    familyName: 'Sprout Serif, a subset of Source Serif 4',
    copyright: 'Copyright 2014 The Source Serif 4 Project Authors (https://github.com/adobe-fonts/source-serif)',
  },
];
