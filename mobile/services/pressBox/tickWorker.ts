const TICK_INTERVAL_MS = 1000;

setInterval(() => self.postMessage(null), TICK_INTERVAL_MS);
