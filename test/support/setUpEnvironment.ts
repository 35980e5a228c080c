// Stops google-auth-library, which firebase-admin loads, from probing the cloud metadata address.
Object.assign(process.env, { METADATA_SERVER_DETECTION: 'none' });
