import { array, object, string } from 'yup';
import { createPersistedStore } from './persistence/create-persisted-store.js';

const coursesSchema = array(
  object({
    id: string().required(),
    kind: string().required(),
    audience: string().required(),
    title: string().required(),
    summary: string().required(),
  }),
).required();

const RECORD = { name: 'courses', version: 1, fields: { courses: coursesSchema } };

/** The last valid course list that the server sent. */
export const useCoursesStore = createPersistedStore(RECORD, (set) => ({
  courses: [],

  /** Throws, and keeps the cached list, if `courses` is invalid. */
  setCourses: (courses) => set({ courses: coursesSchema.validateSync(courses, { strict: true }) }),
}));
