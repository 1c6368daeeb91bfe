import type {
  BarIconName,
  Tab,
  TopBar,
  TopBarButton,
} from '../../../services/navigator';
import type {ScreenEntry} from './layout';
import type {PreviewNavigator} from './navigator';

const BarIcon = ({name}: {name: BarIconName}) => {
  const {href} = new URL(
    `../../../assets/bar-icons/${name}@3x.png`,
    import.meta.url,
  );
  return <span className="bar-icon" style={{maskImage: `url("${href}")`}} />;
};

const BarButton = (props: TopBarButton & {onClick: () => void}) => (
  <button
    aria-label={props.label}
    className={props.isProminent ? 'prominent' : undefined}
    style={{color: props.color}}
    onClick={props.onClick}>
    {props.icon ? <BarIcon name={props.icon} /> : props.label}
  </button>
);

interface TopBarProps {
  navigator: PreviewNavigator;
  entry: ScreenEntry;
  topBar: TopBar | undefined;
}

export const PreviewTopBar = ({navigator, entry, topBar}: TopBarProps) => {
  const renderButton = (button: TopBarButton) => (
    <BarButton
      key={button.label}
      {...button}
      onClick={() => navigator.pressTopBarButton(entry.screenId, button.label)}
    />
  );
  return (
    <div className="top-bar">
      <div>
        {topBar?.leftButton && renderButton(topBar.leftButton)}
        {!topBar?.leftButton && entry.screen.presentation === 'push' && (
          <BarButton
            label="Back"
            icon="chevron-left"
            onClick={() => navigator.pressBack(entry.screenId)}
          />
        )}
      </div>
      {topBar?.title ? <h1>{topBar.title}</h1> : <span />}
      <div>{topBar?.rightButtons?.map(renderButton)}</div>
    </div>
  );
};

interface TabBarProps {
  navigator: PreviewNavigator;
  tabs: Tab[];
  selectedName: string;
  bottomInset: number;
}

export const PreviewTabBar = (props: TabBarProps) => (
  <div
    className="tab-bar"
    role="tablist"
    style={{paddingBottom: props.bottomInset}}>
    {props.tabs.map(({name, label, icon}) => (
      <button
        key={name}
        role="tab"
        aria-selected={name === props.selectedName}
        onClick={() => props.navigator.openTab(name)}>
        <BarIcon name={icon} />
        {label}
      </button>
    ))}
  </div>
);
