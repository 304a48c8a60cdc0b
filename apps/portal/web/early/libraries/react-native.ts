import { cloneElement, type ComponentChildren, h, type VNode } from 'preact';
import { cssOf } from './css';

// The parts of React Native that the early screens use, as the elements that react-native-web
// makes of them. Their base styles are in early.css.

type Props = Record<string, unknown> & { children?: ComponentChildren };

const TAGS: Record<string, string> = {
  banner: 'header',
  button: 'button',
  form: 'form',
  main: 'main',
  navigation: 'nav',
};

function element(kind: string, props: Props, own?: Props): VNode {
  const { role, id, testID, style, children } = props;
  const attributes: Props = { class: kind, role, id, 'data-testid': testID, style: cssOf(style) };
  for (const name in props) if (name.startsWith('aria-')) attributes[name] = props[name];
  if (role === 'form') attributes.onSubmit = (event: Event) => event.preventDefault();
  const tag = role === 'heading' ? `h${Number(props['aria-level'])}` : TAGS[role as string];
  return h(kind === 'input' ? kind : (tag ?? 'div'), { ...attributes, ...own }, children) as VNode;
}

export const View = (props: Props): VNode => element('view', props);
export const KeyboardAvoidingView = View;

export function Text(props: Props & { numberOfLines?: number }): VNode {
  const { numberOfLines: lines, style } = props;
  if (!lines) return element('text', props);
  if (lines === 1) return element('text line', props);
  return element('text lines', { ...props, style: [style, { WebkitLineClamp: lines }] });
}

interface PressableProps extends Props {
  style: (state: object) => unknown;
  onPress: (event: Event) => void;
  onKeyDown?: (event: Event) => void;
}

export function Pressable(props: PressableProps): VNode {
  const { role, disabled, onPress, onKeyDown } = props;
  const keys = (event: KeyboardEvent): void =>
    event.key === 'Enter' ? onPress(event) : onKeyDown?.(event);
  return element(
    'view press',
    { ...props, style: props.style({}) },
    {
      ...(role === 'button' ? { type: 'button', disabled } : { tabIndex: 0, onKeyDown: keys }),
      onClick: disabled ? undefined : onPress,
    },
  );
}

export function ScrollView(props: Props & { refreshControl?: VNode }): VNode {
  const children = View({ style: props.contentContainerStyle, children: props.children });
  const scroller = element('view scroll', { ...props, children });
  return props.refreshControl ? cloneElement(props.refreshControl, {}, scroller) : scroller;
}

interface TextInputProps extends Props {
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export function TextInput(props: TextInputProps): VNode {
  const { value, inputMode, autoComplete, autoCapitalize, onFocus, onBlur } = props;
  return element('input', props, {
    ...{ value, inputMode, autoComplete, autoCapitalize, onFocus, onBlur },
    type: props.secureTextEntry ? 'password' : 'text',
    autoCorrect: 'off',
    spellcheck: false,
    onInput: ({ target }: Event) => props.onChangeText((target as HTMLInputElement).value),
    onKeyDown: ({ key }: KeyboardEvent) => key === 'Enter' && props.onSubmitEditing(),
  });
}

export function Image(props: Props & { source: string | { uri: string } }): VNode {
  const { source, resizeMode = 'cover' } = props;
  const src = typeof source === 'string' ? source : source.uri;
  const children = h('img', { src, alt: '', style: { objectFit: resizeMode } });
  return element('view image', { ...props, children });
}

export function ActivityIndicator({ size = 'small', color, ...props }: Props): VNode {
  const side = { small: 20, large: 36 }[size as string] ?? (size as number);
  const style = { width: side, height: side, borderWidth: side / 8, color };
  const children = element('view spinner', { style });
  const centred = { alignItems: 'center', justifyContent: 'center' };
  return View({ ...props, role: 'progressbar', style: [centred, props.style], children });
}

export const StyleSheet = { create: <Styles>(styles: Styles): Styles => styles };
export const Platform = { OS: 'web' };
export const PixelRatio = { getFontScale: (): number => 1 };

/** The app takes over too soon for a return to the tab to matter. */
export const AppState = { addEventListener: (): object => ({ remove: () => undefined }) };
export const AccessibilityInfo = {};

let dimensions: { width: number; height: number; fontScale: number } | undefined;
addEventListener('resize', () => (dimensions = undefined));

export const useWindowDimensions = (): typeof dimensions =>
  (dimensions ??= { width: innerWidth, height: innerHeight, fontScale: 1 });
