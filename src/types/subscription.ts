export type Unsubscribe = () => void;

export type Listener<Event> = (event: Event) => void;
