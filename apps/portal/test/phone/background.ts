// Stands in for expo-background-task and expo-task-manager. The test decides when the system runs a task.

const defined = new Map<string, () => Promise<unknown>>();

export const backgroundTasks = {
  registered: new Set<string>(),
  reset: () => backgroundTasks.registered.clear(),
  run: () => Promise.all([...backgroundTasks.registered].map(name => defined.get(name)!())),
};

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (name: string, task: () => Promise<unknown>) => defined.set(name, task);

export async function registerTaskAsync(name: string) {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
  backgroundTasks.registered.add(name);
}

export const unregisterTaskAsync = async (name: string) => backgroundTasks.registered.delete(name);
