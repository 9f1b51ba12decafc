<paths>
  <cache-path name="outgoing" path="outgoing/" />
</paths>
