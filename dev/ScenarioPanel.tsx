import { SCENARIOS } from './scenarios';
import type { Scenario } from './scenarios/Scenario';

interface Props {
  currentScenario: Scenario | undefined;
}

export default function ScenarioPanel({ currentScenario }: Props) {
  return (
    <nav>
      <h2>Browser preview</h2>
      <p>The overlay, voices and system prompts are stand-ins for Android’s.</p>
      <a href="/" onClick={() => localStorage.clear()}>
        <strong>Fresh install</strong>
        Erases the preview’s scripts, settings and permissions.
      </a>
      {SCENARIOS.map(scenario => (
        <a
          key={scenario.name}
          href={`/?scenario=${scenario.name}`}
          aria-current={scenario === currentScenario}
        >
          <strong>{scenario.name}</strong>
          {scenario.description}
        </a>
      ))}
    </nav>
  );
}
