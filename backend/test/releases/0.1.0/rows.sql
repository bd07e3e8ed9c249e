-- What release 0.1.0 stores, on migrations 1 to 7. Once released, this file never changes.

INSERT INTO users (id, phone, name, "photoKey", language, "isDriver", "activeRole", "idStatus", "driverStatus", "licenceExpiresOn", "ratingSum", "ratingCount", "createdAt", "deletedAt", erasing) VALUES
  ('00000000-0000-4000-8000-000000000003', '+201099999999', 'Hala Samir', NULL, 'en', false, 'passenger', 'none', 'none', NULL, 0, 0, '2027-01-08 10:00:07+00', NULL, false),
  ('00000000-0000-4000-8000-000000000001', '+201001234567', 'سلمى نبيل', NULL, 'ar', false, 'passenger', 'verified', 'none', NULL, 0, 0, '2027-01-08 10:00:00+00', NULL, false),
  ('00000000-0000-4000-8000-000000000002', '+201112345678', 'Karim Adel', NULL, 'en', true, 'driver', 'verified', 'verified', '2030-06-30', 4, 1, '2027-01-08 10:00:04+00', NULL, false);

INSERT INTO trip_requests (id, "passengerId", "originCity", "destCity", "departAt", passengers, "vehicleType", private, budget, notes, mode, "endsAt", "expiresAt", "closeAnnounced", status, "createdAt") VALUES
  ('00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000001', 'cairo', 'suez', '2027-01-15 08:00:00+00', 3, NULL, true, 900.00, 'Two large bags', 'auction', '2027-01-12 09:00:00+00', '2027-01-13 09:00:00+00', false, 'open', '2027-01-11 09:00:03+00');

INSERT INTO vehicles (id, "ownerId", type, make, model, year, plate, seats, amenities, "photoKeys", active, "createdAt") VALUES
  ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000002', 'van', 'Toyota', 'HiAce', 2022, 'ق ط ر 4821', 14, '{ac,usb}', '{00000000-0000-4000-8000-000000000005}', true, '2027-01-08 10:00:16+00');

INSERT INTO offers (id, "requestId", "passengerId", "driverId", "vehicleId", price, message, status, version, "createdAt", "updatedAt") VALUES
  ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000004', 850.25, 'Door to door', 'active', 1, '2027-01-11 09:00:04+00', '2027-01-11 09:00:04+00');

INSERT INTO trips (id, "driverId", "vehicleId", "originCity", "destCity", stops, "stopTimes", "stopEstimated", "departAt", "arriveAt", "travelDay", "seatsOffered", "seatsBooked", "seatPrice", "wholePrice", "instantBook", "meetingPoint", status, version, "createdAt") VALUES
  ('00000000-0000-4000-8000-000000000012', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000004', 'cairo', 'alexandria', '{}', '{}', '{}', '2027-01-09 06:00:00+00', '2027-01-09 09:00:00+00', '2027-01-09', 10, 1, 180.50, NULL, true, NULL, 'completed', 1, '2027-01-08 10:00:18+00'),
  ('01a2ea67-551c-73f4-a469-1f29204e312b', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000004', 'cairo', 'alexandria', '{tanta}', '{"2027-01-13 07:15:00+00"}', '{f}', '2027-01-13 06:00:00+00', '2027-01-13 09:00:00+00', '2027-01-13', 10, 2, 180.50, 1500.00, true, 'Ramses Square', 'published', 1, '2027-01-11 09:00:01+00');

INSERT INTO bookings (id, "passengerId", "driverId", "tripId", "offerId", seats, "seatsHeld", private, "passengerNames", total, currency, status, "originCity", "destCity", "boardAt", "boardEstimated", "alightAt", "alightEstimated", "departAt", "meetingPoint", vehicle, "dueAt", stars, "idempotencyKey", "requestHash", "createdAt") VALUES
  ('00000000-0000-4000-8000-000000000009', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000012', NULL, 1, 1, false, '{"Salma Nabil"}', 180.50, 'EGP', 'completed', 'cairo', 'alexandria', '2027-01-09 06:00:00+00', false, '2027-01-09 09:00:00+00', false, '2027-01-09 06:00:00+00', NULL, '{"make": "Toyota", "type": "van", "year": 2022, "model": "HiAce", "plate": "ق ط ر 4821", "seats": 14, "amenities": ["ac", "usb"], "photoKeys": ["00000000-0000-4000-8000-000000000005"]}', '2027-01-10 09:00:00+00', 4, NULL, NULL, '2027-01-08 10:00:19+00'),
  ('00000000-0000-4000-8000-000000000008', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002', '01a2ea67-551c-73f4-a469-1f29204e312b', NULL, 2, 2, false, '{"سلمى نبيل","Omar Nabil"}', 361.00, 'EGP', 'confirmed', 'cairo', 'alexandria', '2027-01-13 06:00:00+00', false, '2027-01-13 09:00:00+00', false, '2027-01-13 06:00:00+00', 'Ramses Square', '{"make": "Toyota", "type": "van", "year": 2022, "model": "HiAce", "plate": "ق ط ر 4821", "seats": 14, "amenities": ["ac", "usb"], "photoKeys": ["00000000-0000-4000-8000-000000000005"]}', '2027-01-14 09:00:00+00', NULL, 'booking-1', '25GsMHiaO7xD2dioGMlRsRuI8HCVpqfYigjNEmFs8Zc', '2027-01-11 09:00:02+00');

INSERT INTO sessions (id, "userId", "tokenHash", "pinHash", "pinFailures", "createdAt", "lastUsedAt") VALUES
  ('00000000-0000-4000-8000-000000000013', '00000000-0000-4000-8000-000000000001', 'znfB2XiG5BE35ZaXiRSzP-D7Qks2wyRhEcUP7Ojrx40', '$2b$10$d.ayWD0q.WJwbFHIHCVq3OeIv1G7bTdUUgFWRljasFzPME5ZmQ3zG', 0, '2027-01-08 10:00:01+00', '2027-01-11 09:00:00+00'),
  ('00000000-0000-4000-8000-000000000014', '00000000-0000-4000-8000-000000000002', '0JRSMkyh5wCTB0MRlW8wDZeXZIRfZBPNdFDPpu7UTlE', NULL, 0, '2027-01-08 10:00:04+00', '2027-01-11 09:00:01+00'),
  ('00000000-0000-4000-8000-000000000015', '00000000-0000-4000-8000-000000000003', 'UQVOLzbKoAWTOCZ76f2l1yp7s7PPEHu9qCF7A0koUec', NULL, 0, '2027-01-08 10:00:07+00', '2027-01-08 10:00:07+00');

INSERT INTO devices ("sessionId", "userId", "pushToken", platform, "biometricsOn") VALUES
  ('00000000-0000-4000-8000-000000000013', '00000000-0000-4000-8000-000000000001', 'device-1', 'android', true);

INSERT INTO files (key, "ownerId", purpose, "createdAt", "sweepAt") VALUES
  ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000002', 'document', '2027-01-08 10:00:13+00', NULL),
  ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000002', 'photo', '2027-01-08 10:00:15+00', NULL);

INSERT INTO documents (id, "userId", kind, "fileKey", "expiresOn", status, reason, "reviewedBy", "createdAt") VALUES
  ('00000000-0000-4000-8000-000000000016', '00000000-0000-4000-8000-000000000002', 'licence', '00000000-0000-4000-8000-000000000006', '2030-06-30', 'approved', NULL, '00000000-0000-4000-8000-000000000003', '2027-01-08 10:00:13+00');

INSERT INTO driver_routes (id, "driverId", "originCity", "destCity", "createdAt") VALUES
  ('00000000-0000-4000-8000-000000000017', '00000000-0000-4000-8000-000000000002', 'cairo', 'suez', '2027-01-08 10:00:17+00');

INSERT INTO instance (id, demo) VALUES
  (1, false);

INSERT INTO notifications (id, "userId", kind, "refType", "refId", params, "readAt", "createdAt") VALUES
  ('00000000-0000-4000-8000-000000000018', '00000000-0000-4000-8000-000000000002', 'document_approved', 'document', '00000000-0000-4000-8000-000000000016', '{"document": "licence"}', NULL, '2027-01-08 10:00:14+00'),
  ('00000000-0000-4000-8000-000000000019', '00000000-0000-4000-8000-000000000001', 'booking_confirmed', 'booking', '00000000-0000-4000-8000-000000000009', '{"price": "180.50", "destCity": "alexandria", "originCity": "cairo"}', NULL, '2027-01-08 10:00:19+00'),
  ('00000000-0000-4000-8000-000000000020', '00000000-0000-4000-8000-000000000002', 'booking_made', 'booking', '00000000-0000-4000-8000-000000000009', '{"price": "180.50", "destCity": "alexandria", "originCity": "cairo"}', NULL, '2027-01-08 10:00:19+00'),
  ('00000000-0000-4000-8000-000000000021', '00000000-0000-4000-8000-000000000001', 'booking_completed', 'booking', '00000000-0000-4000-8000-000000000009', '{"price": "180.50", "destCity": "alexandria", "originCity": "cairo"}', NULL, '2027-01-11 09:00:00+00'),
  ('00000000-0000-4000-8000-000000000022', '00000000-0000-4000-8000-000000000001', 'booking_confirmed', 'booking', '00000000-0000-4000-8000-000000000008', '{"price": "361.00", "destCity": "alexandria", "originCity": "cairo"}', NULL, '2027-01-11 09:00:02+00'),
  ('00000000-0000-4000-8000-000000000023', '00000000-0000-4000-8000-000000000002', 'booking_made', 'booking', '00000000-0000-4000-8000-000000000008', '{"price": "361.00", "destCity": "alexandria", "originCity": "cairo"}', NULL, '2027-01-11 09:00:02+00'),
  ('00000000-0000-4000-8000-000000000024', '00000000-0000-4000-8000-000000000002', 'request_matched', 'request', '00000000-0000-4000-8000-000000000010', '{"destCity": "suez", "originCity": "cairo"}', NULL, '2027-01-11 09:00:03+00'),
  ('00000000-0000-4000-8000-000000000025', '00000000-0000-4000-8000-000000000001', 'offer_received', 'request', '00000000-0000-4000-8000-000000000010', '{"price": "850.25", "destCity": "suez", "originCity": "cairo"}', NULL, '2027-01-11 09:00:04+00');

INSERT INTO sign_in_codes ("phoneHash", "codeHash", "codeExpiresAt", "touchedAt", "sentAt", "failedAt") VALUES
  ('IllNfWnn3wHYGqkB3ysSqoWy2JoNwB6_mm7WtgEAz0U', 'ur5IygCVAydY8gbeJl9gPgo_e38Ev_7MQnmlK5g9UXc', '2027-01-11 09:10:05+00', '2027-01-11 09:00:05+00', '{"2027-01-11 09:00:05+00"}', '{}');

INSERT INTO trip_legs ("tripId", "boardMs", "rideMs", "departMs", "seatCents", "wholeCents", "vehicleType", "seatsLeft", amenities, "instantBook", estimated, "fromStart", "toEnd", "fromCity", "toCity") VALUES
  ('01a2ea67-551c-73f4-a469-1f29204e312b', 1799820000000, 4500000, 1799820000000, 18050, 0, 'van', 8, 5, true, false, true, false, 'cairo', 'tanta'),
  ('01a2ea67-551c-73f4-a469-1f29204e312b', 1799820000000, 10800000, 1799820000000, 18050, 0, 'van', 8, 5, true, false, true, true, 'cairo', 'alexandria'),
  ('01a2ea67-551c-73f4-a469-1f29204e312b', 1799824500000, 6300000, 1799820000000, 18050, 0, 'van', 8, 5, true, false, false, true, 'tanta', 'alexandria');

-- A database remembers each migration's checksum, and refuses a server whose file differs.
UPDATE schemaversion s SET md5 = released.md5 FROM (VALUES
  (1, '5aefda55985ad0fe9689feb54503ff55'),
  (2, 'e8c7da0bc3e85fa280a01c6cdcb47f98'),
  (3, 'cc4ca0ad09bcdfed1c3756a0fc6db4f5'),
  (4, '7918980c8c51817a28a19fea9ebcf6dd'),
  (5, '9b40dcee2d006ae4c0973aa4f3be101a'),
  (6, 'e601c1d8b2e8dddca32137483db7261f'),
  (7, '21a715517058cd801173b42181a8a62d')
) released (version, md5) WHERE s.version = released.version;
