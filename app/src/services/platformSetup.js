// A phone build has Inter and all of the app's code inside it, so only the browser twin has work.
