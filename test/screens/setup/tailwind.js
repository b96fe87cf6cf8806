const {execFileSync} = require('node:child_process');
const {createHash} = require('node:crypto');
const {memoize} = require('es-toolkit');

const stylesFor = memoize(platform =>
  execFileSync(
    'npx',
    ['--no', '--', 'tailwindcss', '--input=global.css', '--no-autoprefixer'],
    {
      env: {...process.env, NATIVEWIND_OS: platform},
      encoding: 'utf8',
      stdio: 'pipe',
    },
  ),
);

/** A Jest transformer: global.css exports the CSS that Metro gives NativeWind. */
exports.createTransformer = ({platform}) => ({
  getCacheKey: () =>
    createHash('sha1').update(stylesFor(platform)).digest('hex'),
  process: () => ({
    code: `module.exports = ${JSON.stringify(stylesFor(platform))};`,
  }),
});
