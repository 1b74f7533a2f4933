// The emulator sets K_SERVICE, which makes Google's auth library probe the
// cloud metadata server whatever METADATA_SERVER_DETECTION says.
delete process.env.K_SERVICE;
process.env.METADATA_SERVER_DETECTION = 'none';
