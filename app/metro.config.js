const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper bundles a second icon font, of 590 KB, whatever its settings say.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('/MaterialCommunityIcons') ? '@expo/vector-icons/Ionicons' : name,
    platform,
  );

module.exports = config;
