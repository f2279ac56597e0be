/** A browser keeps pictures in its own cache, under its own limit. */
export async function capPictureCache() {}
