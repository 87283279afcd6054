export async function roadTimesForJob() {}
export async function roadTimesForTeacher() {}
export async function roadTimesForSchool() {}
