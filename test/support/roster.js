import { randomUUID } from 'node:crypto';

export const pathOf = (teacher, rest = '') => `/coordinator/teachers/${teacher.id}${rest}`;

/** A teacher whom the coordinator has added, with a phone number that ends in 0456. */
export async function addedTeacher({ coordinator }, details) {
  const email = `added-${randomUUID().slice(0, 8)}@sample.example`;
  const form = { name: 'Added Sample', email, phone: '07700 900456', ...details };
  return { ...form, id: (await coordinator.post('/coordinator/teachers', form)).user_id };
}

export const namesIn = async ({ coordinator }, query) =>
  (await coordinator.list(`/coordinator/teachers?${query}`)).map((teacher) => teacher.name);
