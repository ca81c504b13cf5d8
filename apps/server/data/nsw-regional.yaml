# A minister declares each local holiday by order. A "local event day", such as the Newcastle Show, is not a
# public holiday and has no row.
state: NSW

sources:
  nsw-local-list: >-
    https://www.nsw.gov.au/about-nsw/public-holidays/local-public-holidays (State of New South Wales, CC BY 4.0), in
    the copy of 13 November 2026 kept by github.com/Mottalib-10M/aupublicholidays.com.

holidays:
  - key: cup
    name: Albury Gold Cup, from noon
    tier: regional
    regions: [albury]
    limit:
      kind: partDay
      detail: The morning is a normal work day.
    dates:
      - { date: 2026-03-20, source: nsw-local-list }
      - { date: 2027-03-19, source: nsw-local-list }
      - { year: 2028, source: nsw-local-list }

  - key: show
    name: Coonamble Show
    tier: regional
    regions: [coonamble]
    dates:
      - { date: 2026-05-27, source: nsw-local-list }
      - { date: 2027-05-12, source: nsw-local-list }
      - { year: 2028, source: nsw-local-list }

  - key: ramornie-race-day
    name: Ramornie Race Day, from 1 pm
    tier: regional
    regions: [grafton]
    limit:
      kind: partDay
      detail: A public holiday from 1 pm to 5 pm only.
    dates:
      - { date: 2026-07-15, source: nsw-local-list }
      - { year: 2027, source: nsw-local-list }
      - { year: 2028, source: nsw-local-list }

  - key: grafton-cup
    name: Grafton Cup, from 1 pm
    tier: regional
    regions: [grafton]
    limit:
      kind: partDay
      detail: A public holiday from 1 pm to 5 pm only.
    dates:
      - { date: 2026-07-16, source: nsw-local-list }
      - { year: 2027, source: nsw-local-list }
      - { year: 2028, source: nsw-local-list }

  - key: jacaranda-festival
    name: Jacaranda Festival, from 1 pm
    tier: regional
    regions: [grafton]
    limit:
      kind: partDay
      detail: A public holiday from 1 pm to 5 pm only.
    dates:
      - { date: 2026-11-05, source: nsw-local-list }
      - { year: 2027, source: nsw-local-list }
      - { year: 2028, source: nsw-local-list }

  - key: cup
    name: Mayors Cup, from noon
    tier: regional
    regions: [muswellbrook]
    limit:
      kind: partDay
      detail: A public holiday from noon to 6 pm only.
    dates:
      - { date: 2026-11-03, source: nsw-local-list }
      - { year: 2027, source: nsw-local-list }
      - { year: 2028, source: nsw-local-list }

  - key: show
    name: Parkes Show, from noon
    tier: regional
    regions: [parkes]
    limit:
      kind: partDay
      detail: A public holiday from noon to 5 pm only.
    dates:
      - { date: 2026-09-01, source: nsw-local-list }
      - { date: 2027-08-31, source: nsw-local-list }
      - { year: 2028, source: nsw-local-list }

  - key: cup
    name: Scone Cup, from noon
    tier: regional
    regions: [scone]
    limit:
      kind: partDay
      detail: The morning is a normal work day.
    dates:
      - { date: 2026-05-15, source: nsw-local-list }
      - { date: 2027-05-14, source: nsw-local-list }
      - { year: 2028, source: nsw-local-list }
