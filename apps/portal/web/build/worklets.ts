import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** The sheet ignores taps on its backdrop unless its worklets are compiled, as Metro does. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler))\/.*\.js$/,
        code: /['"]worklet['"]|useAnimated[A-Z]\w+\(|useDerivedValue\(|runOnUI\(/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
