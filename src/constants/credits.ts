type Credit = [name: string, licence: string, url: string];

/** Project and licence names are proper nouns, so they are not in the catalogues. */
export const credits = {
  design: [
    ['IBM Plex Sans Arabic', 'IBM · OFL 1.1', 'https://github.com/IBM/plex'],
    ['Solar icons', '480 Design · CC BY 4.0', 'https://creativecommons.org/licenses/by/4.0/'],
    ['Material Design Icons', 'Pictogrammers · Apache 2.0', 'https://pictogrammers.com'],
  ],
  maps: [
    ['Mapbox', '© Mapbox', 'https://www.mapbox.com/about/maps'],
    ['OpenStreetMap contributors', 'ODbL', 'https://www.openstreetmap.org/copyright'],
    ['GeoNames', 'CC BY 4.0', 'https://www.geonames.org'],
    ['SimpleMaps', 'CC BY 4.0', 'https://simplemaps.com/data/world-cities'],
  ],
  software: [
    ['React', 'MIT', 'https://github.com/facebook/react'],
    ['React Native', 'MIT', 'https://github.com/react/react-native'],
    ['Expo', 'MIT', 'https://github.com/expo/expo'],
    ['Axios', 'MIT', 'https://github.com/axios/axios'],
    ['Bottom Sheet', 'MIT', 'https://github.com/gorhom/react-native-bottom-sheet'],
    ['date-fns', 'MIT', 'https://github.com/date-fns/date-fns'],
    ['FlashList', 'MIT', 'https://github.com/shopify/flash-list'],
    ['Gesture Handler', 'MIT', 'https://github.com/software-mansion/react-native-gesture-handler'],
    ['Gifted Charts', 'MIT', 'https://github.com/Abhinandan-Kushwaha/react-native-gifted-charts'],
    ['i18next', 'MIT', 'https://github.com/i18next/i18next'],
    ['React Hook Form', 'MIT', 'https://github.com/react-hook-form/react-hook-form'],
    ['React Navigation', 'MIT', 'https://github.com/react-navigation/react-navigation'],
    ['Reanimated', 'MIT', 'https://github.com/software-mansion/react-native-reanimated'],
    ['Redux Toolkit', 'MIT', 'https://github.com/reduxjs/redux-toolkit'],
    ['Socket.IO', 'MIT', 'https://github.com/socketio/socket.io'],
    ['Supercluster', 'ISC', 'https://github.com/mapbox/supercluster'],
    ['Zod', 'MIT', 'https://github.com/colinhacks/zod'],
  ],
} satisfies Record<string, Credit[]>;
