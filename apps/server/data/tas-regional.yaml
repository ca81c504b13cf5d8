# Schedule 1 of the Act fixes the full-day holidays by rule. Recreation Day applies wherever the Regatta does not.
state: TAS

sources:
  worksafe-tasmania: >-
    https://worksafe.tas.gov.au/topics/laws-and-compliance/public-holidays, as transcribed by
    github.com/zarusirig/paycalculatoraustralia and github.com/demitonapp/registers (October 2026). Both end at 2027.
  act-schedule-1: >-
    Computed from the Statutory Holidays Act 2000 (Tas) Schedule 1, as encoded by
    github.com/Mottalib-10M/aupublicholidays.com.

holidays:
  - key: show
    name: Burnie Show
    tier: regional
    regions: [burnie]
    dates:
      - { date: 2026-10-02, source: worksafe-tasmania }
      - { date: 2027-10-01, source: worksafe-tasmania }
      - { date: 2028-10-06, source: act-schedule-1 }

  - key: agfest
    name: Agfest
    tier: regional
    regions: [circular-head]
    dates:
      - { date: 2026-05-08, source: worksafe-tasmania }
      - { date: 2027-05-07, source: worksafe-tasmania }
      - { date: 2028-05-05, source: act-schedule-1 }

  - key: cup
    name: Devonport Cup
    tier: regional
    regions: [devonport]
    limit:
      kind: sectorOnly
      detail: Part of the day, for the state public sector only.
    dates:
      - { date: 2026-01-07, source: worksafe-tasmania }
      - { date: 2027-01-06, source: worksafe-tasmania }
      - { year: 2028, source: worksafe-tasmania }

  - key: show
    name: Devonport Show
    tier: regional
    regions: [devonport]
    dates:
      - { date: 2026-11-27, source: worksafe-tasmania }
      - { date: 2027-11-26, source: worksafe-tasmania }
      - { date: 2028-12-01, source: act-schedule-1 }

  - key: show
    name: Flinders Island Show
    tier: regional
    regions: [flinders-island]
    dates:
      - { date: 2026-10-16, source: worksafe-tasmania }
      - { date: 2027-10-15, source: worksafe-tasmania }
      - { date: 2028-10-20, source: act-schedule-1 }

  - key: regatta
    name: Royal Hobart Regatta
    tier: regional
    regions: [hobart]
    dates:
      - { date: 2026-02-09, source: worksafe-tasmania }
      - { date: 2027-02-08, source: worksafe-tasmania }
      - { date: 2028-02-14, source: act-schedule-1 }

  - key: show
    name: Royal Hobart Show
    tier: regional
    regions: [hobart]
    dates:
      - { date: 2026-10-22, source: worksafe-tasmania }
      - { date: 2027-10-21, source: worksafe-tasmania }
      - { date: 2028-10-26, source: act-schedule-1 }

  - key: show
    name: King Island Show
    tier: regional
    regions: [king-island]
    dates:
      - { date: 2026-03-03, source: worksafe-tasmania }
      - { date: 2027-03-02, source: worksafe-tasmania }
      - { date: 2028-03-07, source: act-schedule-1 }

  - key: cup
    name: Launceston Cup
    tier: regional
    regions: [launceston]
    limit:
      kind: sectorOnly
      detail: For the state public sector only, from 11 am in the city.
    dates:
      - { date: 2026-02-25, source: worksafe-tasmania }
      - { date: 2027-02-24, source: worksafe-tasmania }
      - { year: 2028, source: worksafe-tasmania }

  - key: show
    name: Royal Launceston Show
    tier: regional
    regions: [launceston]
    dates:
      - { date: 2026-10-08, source: worksafe-tasmania }
      - { date: 2027-10-07, source: worksafe-tasmania }
      - { date: 2028-10-12, source: act-schedule-1 }

  - key: recreation-day
    name: Recreation Day
    tier: regional
    regions: [northern-tasmania]
    dates:
      - { date: 2026-11-02, source: worksafe-tasmania }
      - { date: 2027-11-01, source: worksafe-tasmania }
      - { date: 2028-11-06, source: act-schedule-1 }
