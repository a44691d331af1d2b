import express from 'express';

/** Parses a form post. `request.body` is an object even with no body. */
export const parseForm = [
  express.urlencoded(),
  (request, response, next) => {
    request.body ??= {};
    next();
  },
];
