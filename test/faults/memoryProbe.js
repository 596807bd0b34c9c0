// Preloaded into each instance. Logs the memory that survives a full garbage
// collection, which shows a leak where resident memory shows V8's heap sizing.

const SAMPLE_INTERVAL_MS = 5000;
const BYTES_PER_MB = 2 ** 20;

setInterval(() => {
  globalThis.gc();
  const { heapUsed, external, rss } = process.memoryUsage();
  console.log(
    JSON.stringify({
      msg: 'memory',
      retainedMb: Math.round((heapUsed + external) / BYTES_PER_MB),
      residentMb: Math.round(rss / BYTES_PER_MB),
    })
  );
}, SAMPLE_INTERVAL_MS).unref();
