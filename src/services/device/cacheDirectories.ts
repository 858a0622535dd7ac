export const AUDIO_DIRECTORY = 'liturgy/audio';
export const PRIVATE_FILE_DIRECTORY = 'clergy-documents';

/** No backup includes these, and the system may empty them when the disk is nearly full. */
export const CACHE_DIRECTORIES = [AUDIO_DIRECTORY, PRIVATE_FILE_DIRECTORY];
