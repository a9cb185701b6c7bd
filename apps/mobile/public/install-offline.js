// The worker downloads the whole app, so it waits until the first screen has had the network to itself.
addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('/sw.js'), 1500));
