import { useCallback, useEffect, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { Problem } from '../feedback/besideButton';

const without = (all: Problem[], problem: Problem): Problem[] => all.filter((other) => other !== problem);

/** For as long as the content is too tall to be seen whole: its errors, and those of its warnings that are out of view. */
export function useProblemsOutOfSight(scroll: RefObject<ScrollView | null>) {
  const [problems, setProblems] = useState<Problem[]>([]);
  const [unseen, setUnseen] = useState<Problem[]>([]);
  const [frameHeight, setFrameHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const report = useCallback((problem: Problem) => {
    setProblems((all) => [...all, problem]);
    return () => [setProblems, setUnseen].forEach((set) => set((all) => without(all, problem)));
  }, []);

  const findUnseen = useCallback(() => {
    for (const problem of problems) {
      problem.warning?.current?.measureInWindow((_x, y, _width, height) =>
        scroll.current?.getNativeScrollRef()?.measureInWindow((_left, top, _across, room) => {
          const isUnseen = y < top - 1 || y + height > top + room + 1;
          setUnseen((all) =>
            all.includes(problem) === isUnseen ? all : isUnseen ? [...all, problem] : without(all, problem),
          );
        }),
      );
    }
  }, [problems, scroll]);
  useEffect(findUnseen, [findUnseen, frameHeight, contentHeight]);

  const measuring: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    onScroll: findUnseen,
    scrollEventThrottle: 16,
  };
  const isTooTall = contentHeight > frameHeight + 1;
  const repeated = problems.filter((problem) => isTooTall && (!problem.warning || unseen.includes(problem)));
  return { problems: repeated, report, measuring };
}
