// Google's iOS library builds only with its config plugin, which needs a client id.
const platforms = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ? {} : { ios: null };

module.exports = { dependencies: { 'react-native-nitro-google-signin': { platforms } } };
