const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

/** Raises Android's 6 MB AsyncStorage limit, which a manager's replica exceeds. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, SIZE_PROPERTY] };
  });
};
