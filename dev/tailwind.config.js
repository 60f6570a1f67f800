const config = require('../tailwind.config');

module.exports = {
  ...config,
  content: { relative: true, files: config.content.files.map((pattern) => `../${pattern}`) },
};
