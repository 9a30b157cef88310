module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Embeds the SQL migrations in the bundle as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
