import type { ExpoConfig } from 'expo/config';

const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';

/** Offers Wend under "Open with" on iOS, which hands over a copy of the file. */
export const GPX_INFO_PLIST = {
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'GPX',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
    },
  ],
  LSSupportsOpeningDocumentsInPlace: false,
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
      UTTypeDescription: 'GPS Exchange Format',
      UTTypeConformsTo: ['public.xml'],
      UTTypeTagSpecification: {
        'public.filename-extension': ['gpx'],
        'public.mime-type': ['application/gpx+xml'],
      },
    },
  ],
};

/** The same on Android, where file managers and mail apps often send GPX as a generic type. */
export const GPX_INTENT_FILTERS: NonNullable<
  ExpoConfig['android']
>['intentFilters'] = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [
      'application/gpx+xml',
      'application/gpx',
      'application/octet-stream',
    ].map((mimeType) => ({ scheme: 'content', mimeType })),
  },
];
