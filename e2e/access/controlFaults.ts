import {AxeBuilder} from '@axe-core/playwright';

export const axeFaults = async (page) => {
  // The legacy mode spares opening a blank tab for each run, and the app has no frames.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html}) => `${id} in ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
};

const CONTROLS = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox'];

export const smallTargets = (page) =>
  CONTROLS.map((role) => page.getByRole(role))
    .reduce((all, some) => all.or(some))
    .evaluateAll((controls) =>
      controls
        .filter(({offsetWidth, offsetHeight}) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(
          ({ariaLabel, textContent, offsetWidth, offsetHeight}) =>
            `"${ariaLabel ?? textContent}" is only ${offsetWidth}×${offsetHeight}`,
        ),
    );
