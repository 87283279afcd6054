export async function placeOfPostcode() {}
