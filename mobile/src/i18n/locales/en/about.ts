export const about = {
  title: 'About Wend',
  summary: 'Map credits, your data, terms',
  version: 'Version {{version}}',
  credits: 'Map credits',
  openStreetMap: '© OpenStreetMap contributors',
  openStreetMapDetail: 'Routes and places, under the Open Database Licence',
  mapbox: '© Mapbox',
  mapboxDetail: 'The map you see',
  geoNames: 'GeoNames',
  geoNamesDetail: 'City names, under CC BY 4.0',
  elevation: 'NASA SRTM and Copernicus DEM',
  elevationDetail:
    'Heights, where a route shows its climb. Copernicus DEM © DLR e.V. and Airbus Defence and Space GmbH, provided by the European Union and ESA',
  improveMap: 'Improve this map',
  improveMapDetail: 'Report a missing or closed path',
  legal: 'Legal',
} as const;

export const storedData = {
  title: 'What Wend holds',
  sections: [
    {
      title: 'Your account',
      body: 'Your e-mail address, when you joined and a sign-in record for each phone. Your settings, with your weekly goal and walk options such as step-free. If you use Apple or Google to sign in, the ID they give Wend, and for Apple a token to end that link.',
    },
    {
      title: 'Routes and favourites',
      body: 'Your favourites with their last few names, the routes you’ve recorded walks on, and your last 50 routes, so that the next one is different. A route includes its start, stops and end, its walk options and when you planned to set off. One you haven’t saved or walked is cleared after 30 days, with all of these; only a fingerprint of it remains.',
    },
    {
      title: 'Walks you save',
      body: 'The walk’s name, each position with its time, speed and accuracy, and your notes with where you wrote them. Walks of the last 30 days steer new routes to new streets. A walk stays on your phone until you save it.',
    },
    {
      title: 'Files you import',
      body: 'The walks and routes you choose to import, kept like your own. The file is read on your phone and is never uploaded.',
    },
    {
      title: 'Your subscription',
      body: 'The plan, its status, its end date and the store’s purchase ID. Wend never sees your card.',
    },
  ],
} as const;

export const privacy = {
  title: 'Privacy',
  sectionsTitle: 'How your data is used',
  sections: [
    {
      title: 'Location',
      body: 'Wend reads your position to start a route where you are, to guide you and to record. It does so in the background only during a walk or while auto-record is on. The compass shows which way you face; its readings aren’t stored or sent.',
    },
    {
      title: 'What goes to Wend’s server',
      body: 'Your start, stops, end and walk options when you generate a route. What you type, and a position to search near, when you look for a place. Your position when you ask for the way back. A route’s line, to make its offline map, and to add directions to a favourite made from a walk or a file. The rectangle around a walk or route, to draw the map behind its small picture. Of these requests the server stores only generated routes. It also receives the walks, favourites and settings you save.',
    },
    {
      title: 'Who else receives data',
      body: 'Mapbox receives your IP address and the part of the map you look at. Firebase Crashlytics receives a report when Wend crashes, with your phone’s model and an installation ID, and without positions, notes or your e-mail address. The providers that run Wend’s server, file storage and sign-in e-mails handle data on its behalf. Wend shows no adverts and sells no data.',
    },
    {
      title: 'Keeping the service safe',
      body: 'Wend’s server counts requests by IP address, e-mail address and account to limit abuse. A sign-in code is stored scrambled and expires after 10 minutes.',
    },
    {
      title: 'On this phone',
      body: 'Your favourites, walks and settings are kept on the phone so that they open without a connection. Your offline maps and the last six places you picked in Search are kept only there. All of it stays when you sign out, ready for your next sign-in. Searching your walks and favourites sends nothing.',
    },
    {
      title: 'Your choices',
      body: 'You can export any route or walk as a GPX file, and clear your recent places in Search. Deleting a walk, note or favourite erases its content; only its ID and dates remain, so that your other phones delete it too. A route you no longer keep is cleared within 30 days. Delete account, in Settings, erases your data from the server and this phone. The server keeps only a scrambled account ID, made from your e-mail address or sign-in ID, with no time limit, so that your other phones erase their copies when they connect.',
    },
  ],
} as const;

export const terms = {
  title: 'Terms',
  sections: [
    {
      title: 'Using Wend',
      body: 'Wend suggests, guides and records walks for your personal use. Keep your e-mail account secure, since it is how you sign in, and don’t disrupt the service or use it to break the law.',
    },
    {
      title: 'Walk with care',
      body: 'Routes come from map data that can be wrong or out of date. A path may be closed, private, steep or unsafe. Follow signs, watch for traffic and use your own judgement. Distances and times are estimates, and Wend isn’t for emergencies.',
    },
    {
      title: 'Wend Plus',
      body: 'Plus is billed monthly or annually by your app store, at the price shown before you buy. It renews until you cancel in your store account, at least 24 hours before the period ends. You keep Plus until the end of the period you paid for. One purchase serves one Wend account, and your store handles refunds.',
    },
    {
      title: 'When Plus ends',
      body: 'The free limits apply again. You keep all your walks and favourites. Favourites beyond the free limit can be walked and deleted, but not renamed.',
    },
    {
      title: 'Your walks are yours',
      body: 'Wend stores your walks, notes and favourites only to provide the app to you. Map data is © OpenStreetMap contributors, under the Open Database Licence.',
    },
    {
      title: 'Leaving',
      body: 'You can delete your account at any time in Settings. That doesn’t cancel a subscription, which only your store can do. Nothing here limits your rights under consumer law.',
    },
  ],
} as const;
