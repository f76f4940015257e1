export const MEDIA_METHODS = [];
