const { timeoutManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 20_000 });

// The query cache's clean-up timers must not keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The navigators animate on timers of their own and use a deprecated module; neither is ours to fix.
const LIBRARY_NOISE = /not wrapped in act|InteractionManager has been deprecated/;
for (const level of ['warn', 'error']) {
  const print = console[level];
  console[level] = (...parts) => LIBRARY_NOISE.test(String(parts[0])) || print(...parts);
}
