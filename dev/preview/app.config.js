// The static export of the preview is a project of its own, so the phone app has no web target.
module.exports = {
  name: 'Limni',
  slug: 'limni-preview',
  platforms: ['web'],
  experiments: { reactCompiler: true },
};
