import { useQuery } from '@tanstack/react-query';
import { useApi } from '../providers/services-provider.jsx';
import { fetchCourses } from '../services/courses.js';
import { useCoursesStore } from '../store/courses-store.js';

/** Returns the cached course list while refreshing it from the server. */
export function useCourses() {
  const api = useApi();
  const courses = useCoursesStore((state) => state.courses);
  const setCourses = useCoursesStore((state) => state.setCourses);
  const { isPending, isError, refetch } = useQuery({
    queryKey: ['courses'],
    async queryFn() {
      const fetchedCourses = await fetchCourses(api);
      setCourses(fetchedCourses);
      return fetchedCourses;
    },
  });
  return { courses, isPending, isError, retryFetch: () => refetch() };
}
