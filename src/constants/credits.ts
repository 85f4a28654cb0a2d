type Credit = [name: string, attribution: string, sourceUrl: string];

/** Project and licence names are proper nouns, so they are not in the catalogues. */
export const credits = {
  design: [
    [
      'IBM Plex Sans Arabic',
      '© 2017 IBM Corp. with Reserved Font Name “Plex” · OFL 1.1',
      'https://github.com/IBM/plex',
    ],
    [
      'Solar icons',
      '480 Design · CC BY 4.0',
      'https://www.figma.com/community/file/1166831539721848736',
    ],
    ['Material Design Icons', 'Pictogrammers · Apache 2.0', 'https://pictogrammers.com'],
  ],
  maps: [
    ['Mapbox', '© Mapbox', 'https://www.mapbox.com/about/maps'],
    [
      'OpenStreetMap',
      '© OpenStreetMap contributors · ODbL 1.0',
      'https://www.openstreetmap.org/copyright',
    ],
    ['GeoNames', 'CC BY 4.0', 'https://www.geonames.org'],
    ['SimpleMaps', 'CC BY 4.0', 'https://simplemaps.com/data/world-cities'],
  ],
  software: [
    ['React', '© Meta Platforms, Inc. and affiliates · MIT', 'https://github.com/facebook/react'],
    [
      'React Native',
      '© Meta Platforms, Inc. and affiliates · MIT',
      'https://github.com/react/react-native',
    ],
    ['Expo', '© 2015-present 650 Industries, Inc. · MIT', 'https://github.com/expo/expo'],
    [
      'Axios',
      '© 2014-present Matt Zabriskie & Collaborators · MIT',
      'https://github.com/axios/axios',
    ],
    [
      'Bottom Sheet',
      '© 2020 Mo Gorhom · MIT',
      'https://github.com/gorhom/react-native-bottom-sheet',
    ],
    ['date-fns', '© 2021 Sasha Koss and Lesha Koss · MIT', 'https://github.com/date-fns/date-fns'],
    ['FlashList', '© 2022-present Shopify Inc. · MIT', 'https://github.com/shopify/flash-list'],
    [
      'Gesture Handler',
      '© 2016 Software Mansion · MIT',
      'https://github.com/software-mansion/react-native-gesture-handler',
    ],
    [
      'Gifted Charts',
      '© 2022 Abhinandan Kushwaha · MIT',
      'https://github.com/Abhinandan-Kushwaha/react-native-gifted-charts',
    ],
    ['i18next', '© 2011-present i18next · MIT', 'https://github.com/i18next/i18next'],
    [
      'React Hook Form',
      '© 2019-present Beier (Bill) Luo · MIT',
      'https://github.com/react-hook-form/react-hook-form',
    ],
    [
      'React Navigation',
      '© 2017 React Navigation Contributors · MIT',
      'https://github.com/react-navigation/react-navigation',
    ],
    [
      'Reanimated',
      '© 2016 Software Mansion · MIT',
      'https://github.com/software-mansion/react-native-reanimated',
    ],
    ['Redux Toolkit', '© 2018 Mark Erikson · MIT', 'https://github.com/reduxjs/redux-toolkit'],
    ['Socket.IO', '© 2014 Guillermo Rauch · MIT', 'https://github.com/socketio/socket.io'],
    ['Supercluster', '© 2021 Mapbox · ISC', 'https://github.com/mapbox/supercluster'],
    ['Zod', '© 2025 Colin McDonnell · MIT', 'https://github.com/colinhacks/zod'],
  ],
} satisfies Record<string, Credit[]>;
