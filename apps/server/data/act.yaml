state: ACT

sources:
  act-government: >-
    https://www.act.gov.au/living-in-the-act/public-holidays-school-terms-and-daylight-saving, as transcribed by
    github.com/kd-011/au-bizdays (November 2026) and, for 2026 and 2027, github.com/zarusirig/paycalculatoraustralia.
  holidays-act: >-
    Computed from the Holidays Act 1958 (ACT), as encoded by github.com/Mottalib-10M/aupublicholidays.com.

holidays:
  - key: new-years-day
    name: New Year's Day
    tier: national
    dates:
      - { date: 2026-01-01, source: act-government }
      - { date: 2027-01-01, source: act-government }
      - { date: 2028-01-01, source: act-government }

  - key: new-years-day-weekday
    name: New Year's Day holiday
    tier: national
    dates:
      - { date: 2028-01-03, source: act-government }

  - key: australia-day
    name: Australia Day
    tier: national
    dates:
      - { date: 2026-01-26, source: act-government }
      - { date: 2027-01-26, source: act-government }
      - { date: 2028-01-26, source: act-government }

  - key: canberra-day
    name: Canberra Day
    tier: state
    dates:
      - { date: 2026-03-09, source: act-government }
      - { date: 2027-03-08, source: act-government }
      - { date: 2028-03-13, source: act-government }

  - key: good-friday
    name: Good Friday
    tier: national
    dates:
      - { date: 2026-04-03, source: act-government }
      - { date: 2027-03-26, source: act-government }
      - { date: 2028-04-14, source: act-government }

  - key: easter-saturday
    name: Easter Saturday
    tier: state
    dates:
      - { date: 2026-04-04, source: act-government }
      - { date: 2027-03-27, source: act-government }
      - { date: 2028-04-15, source: act-government }

  - key: easter-sunday
    name: Easter Sunday
    tier: state
    dates:
      - { date: 2026-04-05, source: act-government }
      - { date: 2027-03-28, source: act-government }
      - { date: 2028-04-16, source: act-government }

  - key: easter-monday
    name: Easter Monday
    tier: national
    dates:
      - { date: 2026-04-06, source: act-government }
      - { date: 2027-03-29, source: act-government }
      - { date: 2028-04-17, source: act-government }

  - key: anzac-day
    name: Anzac Day
    tier: national
    dates:
      - { date: 2026-04-25, source: act-government }
      - { date: 2027-04-25, source: act-government }
      - { date: 2028-04-25, source: act-government }

  - key: anzac-day-weekday
    name: Anzac Day holiday
    tier: national
    dates:
      - { date: 2026-04-27, source: act-government }
      - { date: 2027-04-26, source: act-government }

  - key: reconciliation-day
    name: Reconciliation Day
    tier: state
    dates:
      - { date: 2026-06-01, source: act-government }
      - { date: 2027-05-31, source: act-government }
      - { date: 2028-05-29, source: act-government }

  - key: kings-birthday
    name: King's Birthday
    tier: state
    dates:
      - { date: 2026-06-08, source: act-government }
      - { date: 2027-06-14, source: act-government }
      - { date: 2028-06-12, source: act-government }

  - key: bank-holiday
    name: Bank Holiday
    tier: state
    limit:
      kind: sectorOnly
      detail: For banks and some finance workers only.
    dates:
      - { date: 2026-08-03, source: holidays-act }
      - { date: 2027-08-02, source: holidays-act }
      - { date: 2028-08-07, source: holidays-act }

  - key: labour-day
    name: Labour Day
    tier: state
    dates:
      - { date: 2026-10-05, source: act-government }
      - { date: 2027-10-04, source: act-government }
      - { date: 2028-10-02, source: act-government }

  - key: christmas-day
    name: Christmas Day
    tier: national
    dates:
      - { date: 2026-12-25, source: act-government }
      - { date: 2027-12-25, source: act-government }
      - { date: 2028-12-25, source: act-government }

  - key: boxing-day
    name: Boxing Day
    tier: national
    dates:
      - { date: 2026-12-26, source: act-government }
      - { date: 2027-12-26, source: act-government }
      - { date: 2028-12-26, source: act-government }

  - key: christmas-day-weekday
    name: Christmas Day holiday
    tier: national
    dates:
      - { date: 2027-12-27, source: act-government }

  - key: boxing-day-weekday
    name: Boxing Day holiday
    tier: national
    dates:
      - { date: 2026-12-28, source: act-government }
      - { date: 2027-12-28, source: act-government }
