// A file of its own, since the content security policy allows no script inside the page.
navigator.serviceWorker?.register('/service-worker.js');
