import type {BrowserContext} from '@playwright/test';

/** Messages that the browser or a library prints whatever the app does. */
const THIRD_PARTY_MESSAGE_PATTERNS = [
  // Chromium logs every refused command and every request made in airplane mode.
  /^Failed to load resource/,
  /about:invalid/,
  // The Firestore SDK logs each lost connection.
  /@firebase\/firestore:.*(transport errored|Could not reach Cloud Firestore backend)/s,
  // After a channel error it probes the network with an image, which the preview CSP blocks.
  /cleardot\.gif.*Content Security Policy/,
  // react-native-web lacks or deprecates these APIs, which are correct on a phone.
  /`useNativeDriver` is not supported/,
  /BackHandler is not supported on web/,
  /props\.pointerEvents is deprecated/,
  /"(shadow|textShadow)\*" style props are deprecated/,
  /style\.(resizeMode|tintColor) is deprecated/,
  /TouchableWithoutFeedback is deprecated/,
  /\[Reanimated\] Reduced motion setting is enabled/,
  // react-content-loader animates an SVG gradient, to which react-native-web adds collapsable.
  /non-boolean attribute.*collapsable/s,
];

/** Appends each uncaught error, console error and console warning in context to problems. */
export function collectPageProblems(context: BrowserContext, problems: string[]): void {
  function addProblem(text: string): void {
    if (!THIRD_PARTY_MESSAGE_PATTERNS.some(pattern => pattern.test(text))) {
      problems.push(text);
    }
  }

  context.on('weberror', webError => {
    const {stack, message} = webError.error();
    addProblem(`Uncaught ${stack || message}`);
  });
  context.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      addProblem(message.text());
    }
  });
}
