import type { Plugin } from 'vite';

/** Lines in libraries that pull unused code into the first download, and what replaces them. */
const TRIMS = [
  {
    // A `require` makes the bundler wrap all that it reaches, the whole of react-native-web included.
    file: /react-native-gesture-handler\/lib\/module\/handlers\/gestures\/reanimatedWrapper\.js$/,
    line: /^([^]*)require\('react-native-reanimated'\)/g,
    replacement: "import * as reanimated from 'react-native-reanimated';\n$1reanimated",
  },
  {
    // On the web it only hides screens that are out of view, which `Offstage` does.
    file: /@react-navigation\/[a-z-]+\/lib\/module\/views\/(Screens|ScreenFallback)\.js$/,
    line: /require\('react-native-screens'\)/g,
    replacement: 'undefined',
  },
  {
    // `Animated` is one object, so any use of it keeps both lists. Nothing here animates a list.
    file: /react-native-web\/dist\/vendor\/react-native\/Animated\/Animated\.js$/,
    line: /import (\w+List) from '[^']+';/g,
    replacement: 'const $1 = undefined;',
  },
];

export function trimLibraries(): Plugin {
  return {
    name: 'trim-libraries',
    enforce: 'pre',
    transform: {
      filter: { id: TRIMS.map(({ file }) => file) },
      handler(code, id) {
        const { line, replacement } = TRIMS.find(({ file }) => file.test(id))!;
        if (!code.match(line)) this.error(`${id} has changed: review its entry in TRIMS.`);
        return { code: code.replace(line, replacement), map: null };
      },
    },
  };
}
