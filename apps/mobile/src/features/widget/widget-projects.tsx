import { pickAllWidgetProjects, pickWidgetProject, widgetProjects } from '@focus/client';

import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { CheckMark } from '../../ui/checkbox';
import { RowGroup, Section } from '../../ui/panel';
import { Row } from '../../ui/row';
import { ProjectDot } from '../../ui/tag';
import { Touchable } from '../../ui/touchable';

export function WidgetProjects() {
  const projects = useQuery(widgetProjects());
  const pick = useAction(pickWidgetProject);
  const pickAll = useAction(pickAllWidgetProjects);
  if (!projects) return null;

  const showsAll = projects.every((project) => !project.isPicked);
  return (
    <Section title="Show cards from">
      <RowGroup>
        <Touchable role="checkbox" aria-checked={showsAll} onPress={pickAll}>
          <Row title="All projects" leading={<CheckMark checked={showsAll} />} />
        </Touchable>
        {projects.map(({ id, name, color, isPicked }) => (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isPicked}
            onPress={() => pick(id, !isPicked)}
          >
            <Row
              title={name}
              leading={<CheckMark checked={isPicked} />}
              trailing={<ProjectDot color={color} />}
            />
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}
