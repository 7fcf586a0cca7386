import dayjs from "dayjs";

export const MILESTONES = [
  { id: "24h", hours: 24 },
  { id: "72h", hours: 72 },
  { id: "7d", hours: 7 * 24 },
  { id: "14d", hours: 14 * 24 },
  { id: "30d", hours: 30 * 24 },
  { id: "90d", hours: 90 * 24 },
  { id: "180d", hours: 180 * 24 },
  { id: "365d", hours: 365 * 24 },
] as const;

export type Milestone = (typeof MILESTONES)[number];

export interface MilestoneHit {
  goalId: string;
  milestoneId: Milestone["id"];
  streakStartAt: number;
  reachedAt: number;
}

/** Returns the milestones reached by a streak that runs from `streakStartAt` to `endAt`. */
export function getMilestoneHits(goalId: string, streakStartAt: number, endAt: number): MilestoneHit[] {
  return MILESTONES.map((milestone) => ({
    goalId,
    milestoneId: milestone.id,
    streakStartAt,
    reachedAt: dayjs(streakStartAt).add(milestone.hours, "hour").valueOf(),
  })).filter((hit) => hit.reachedAt <= endAt);
}

export function getAdjacentMilestones(streakHours: number): { last?: Milestone; next?: Milestone } {
  const reachedCount = MILESTONES.filter((milestone) => streakHours >= milestone.hours).length;
  return { last: MILESTONES[reachedCount - 1], next: MILESTONES[reachedCount] };
}
