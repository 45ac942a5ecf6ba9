interface Task {
  taskId: number;
  dueMs: number;
  callback: () => void;
}

/** Callbacks ordered by due time, then by insertion. */
export class TaskQueue {
  private tasks: Task[] = [];
  private lastTaskId = 0;

  addTask(dueMs: number, callback: () => void): number {
    this.lastTaskId += 1;
    this.tasks.push({taskId: this.lastTaskId, dueMs, callback});
    this.tasks.sort((left, right) => left.dueMs - right.dueMs);
    return this.lastTaskId;
  }

  removeTask(taskId: number): void {
    this.tasks = this.tasks.filter(task => task.taskId !== taskId);
  }

  removeAllTasks(): void {
    this.tasks = [];
  }

  getNextDueMs(): number {
    return this.tasks[0]?.dueMs ?? Infinity;
  }

  runNextTask(): void {
    this.tasks.shift()?.callback();
  }
}
