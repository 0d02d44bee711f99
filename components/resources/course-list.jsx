import { useCourses } from '../../hooks/use-courses.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Notice } from '../feedback/notice.jsx';
import { SkeletonRows } from '../feedback/skeleton-rows.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { Card } from '../shared/card.jsx';
import { Intro } from '../shared/intro.jsx';

function CourseCard({ course }) {
  const isPlan = course.kind === 'plan';
  return (
    <Card icon={isPlan ? 'calendar-check-outline' : 'school-outline'} title={course.title}>
      <AppText variant="paragraph" tone="muted">
        {course.summary}
      </AppText>
      <AppText variant="captionStrong" tone="accent">
        {isPlan ? 'Plan' : 'Course'} for {course.audience}
      </AppText>
    </Card>
  );
}

export function CourseList() {
  const { courses, isPending, isError, retryFetch } = useCourses();

  if (courses.length === 0 && !isPending) {
    return (
      <EmptyState
        icon="school-outline"
        tone="muted"
        title="No courses to show"
        message={
          isError
            ? 'The list couldn’t be loaded. Check your connection.'
            : 'None are planned right now.'
        }
      >
        <Button label="Try again" variant="secondary" onPress={retryFetch} />
      </EmptyState>
    );
  }

  return (
    <>
      <Intro title="Courses and plans" message="A look at what is planned. None is open yet." />
      {isError && (
        <Notice
          icon="cloud-off-outline"
          message="Couldn’t check for updates. This is the last list Dewsplit saved."
        />
      )}
      {courses.length === 0 && <SkeletonRows label="Loading courses" rowCount={4} />}
      {courses.map((course) => (
        <CourseCard key={course.id} course={course} />
      ))}
    </>
  );
}
