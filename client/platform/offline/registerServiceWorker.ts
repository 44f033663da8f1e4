/** A phone app carries its code and models in its package, so there is nothing to register. */
export function registerServiceWorker(): void {}
