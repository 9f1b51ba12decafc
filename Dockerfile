# This file has never been built. docs/deploying.md says how to use it.
FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack && npm install --global --prefix /opt/aside ./aside-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/aside /opt/aside
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
ENV PATH=/opt/aside/bin:$PATH ASIDE_HOST=0.0.0.0 ASIDE_DATA_DIR=/data
EXPOSE 8787
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8787/healthz').then(reply => process.exit(+!reply.ok))"]
ENTRYPOINT ["aside"]
CMD ["serve"]
