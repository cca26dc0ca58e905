import type { ApiClient, ApiSchemas } from "./types";

type HuntDayDetail = ApiSchemas["HuntDayDetail"];

export const EVENT_PAGE_SIZE = 250;

/** Lists the user's hunt days, or those of `groupId`. */
export async function fetchHuntDays(
  api: ApiClient,
  groupId?: string,
): Promise<ApiSchemas["HuntDay"][]> {
  return (await api.get("/hunt-days", { params: { groupId } })).data;
}

export async function fetchCommunityEvents(
  api: ApiClient,
  startsFrom: string,
  startsBefore: string,
): Promise<ApiSchemas["HuntDay"][]> {
  const events: ApiSchemas["HuntDay"][] = [];
  for (;;) {
    const lastEvent = events.at(-1);
    const params = {
      startsFrom: lastEvent?.startsAt ?? startsFrom,
      afterId: lastEvent?.id,
      startsBefore,
      limit: EVENT_PAGE_SIZE,
    };
    const page: ApiSchemas["HuntDay"][] = (
      await api.get("/community-events", { params })
    ).data;
    events.push(...page);
    // A page repeats if its events were stored with a time more precise than the response's milliseconds.
    if (page.length < EVENT_PAGE_SIZE || page.at(-1)?.id === lastEvent?.id) {
      return events;
    }
  }
}

export async function fetchHuntDay(
  api: ApiClient,
  huntDayId: string,
): Promise<HuntDayDetail> {
  return (await api.get(`/hunt-days/${huntDayId}`)).data;
}

export async function postHuntDay(
  api: ApiClient,
  huntDay: ApiSchemas["HuntDayCreation"],
): Promise<HuntDayDetail> {
  return (await api.post("/hunt-days", huntDay)).data;
}

export async function patchHuntDay(
  api: ApiClient,
  huntDayId: string,
  changes: ApiSchemas["HuntDayUpdate"],
): Promise<HuntDayDetail> {
  return (await api.patch(`/hunt-days/${huntDayId}`, changes)).data;
}

export async function postHuntStart(
  api: ApiClient,
  huntDayId: string,
  startedAt: string,
): Promise<HuntDayDetail> {
  return (await api.post(`/hunt-days/${huntDayId}/start`, { startedAt })).data;
}

export async function postHuntEnd(
  api: ApiClient,
  huntDayId: string,
  endedAt: string,
): Promise<HuntDayDetail> {
  return (await api.post(`/hunt-days/${huntDayId}/end`, { endedAt })).data;
}

export async function postHuntCancellation(
  api: ApiClient,
  huntDayId: string,
): Promise<HuntDayDetail> {
  return (await api.post(`/hunt-days/${huntDayId}/cancel`)).data;
}
