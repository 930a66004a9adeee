const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB by default; 50,000 cached transactions take about 25 MB. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== KEY),
      { type: 'property', key: KEY, value: '256' },
    ];
    return gradleConfig;
  });
};
